export const periods = /* sql */ `select 1`;
