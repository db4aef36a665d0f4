/** The geometry of the Washwright mark: a lime square holding a navy drum ring and a wave. */
export const BRAND_MARK = {
  size: 48,
  cornerRadius: 12,
  ring: { radius: 14.5, strokeWidth: 3.4 },
  wavePath: 'M14.6 23.4c3.2-3.4 6.2-2.4 9.4.6s6.2 3.2 9.4-.6a9.42 9.42 0 1 1-18.8 0z',
};
