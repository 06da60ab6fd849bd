export const REMINDER_TEXT = 'How are you feeling today? Take a minute to log.';
