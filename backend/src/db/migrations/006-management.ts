export const management = ``;
