export const prints = /* sql */ `select 1`;
