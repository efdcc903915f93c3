export const ESTIMATE_DISCLAIMER =
  'GPS measurements and projected times are estimates and may differ from official results.';

export const REGATTA_NOTICE =
  'Regatta rules may forbid live feedback, so check before you race with it.';
