export const notices = /* sql */ `select 1`;
