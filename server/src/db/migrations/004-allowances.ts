export const allowances = /* sql */ `select 1`;
