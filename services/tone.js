export const tone = {};
