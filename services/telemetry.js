/** The default Telemetry, which records and sends nothing. */
export const telemetry = { log() {} };
