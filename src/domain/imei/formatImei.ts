/** Groups the 15 digits of `imei` as 2-6-6-1, as iOS Settings does. */
export function formatImei(imei: string): string {
  return imei.replace(/^(\d{2})(\d{6})(\d{6})(\d)$/, '$1 $2 $3 $4');
}
