/** What a tablet and one phone share. It is in no backup. */
export interface Link {
  /** In hexadecimal: three bytes that follow from the station's id, then three random ones. */
  id: string;
  /** 32 bytes, in hexadecimal. */
  key: string;
  driverId: number;
  pairedAt: string;
}

export const STATION_TAG_LENGTH = 6;

export function sameStation(linkId: string, otherId: string): boolean {
  return linkId.slice(0, STATION_TAG_LENGTH) === otherId.slice(0, STATION_TAG_LENGTH);
}
