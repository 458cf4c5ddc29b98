export const splitWords = text => text.toLowerCase().match(/\p{L}+/gu) ?? [];
