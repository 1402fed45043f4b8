/** A browser's download already asks for a folder, or uses the usual one. */
export const CAN_SAVE_TO_FOLDER: boolean = false;

export async function saveToFolder(): Promise<boolean> {
  return false;
}
