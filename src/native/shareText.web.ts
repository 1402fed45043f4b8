/** Most desktop browsers have no share sheet, so the text is copied. */
export async function shareText(message: string): Promise<'sheet' | 'clipboard'> {
  await navigator.clipboard.writeText(message);
  return 'clipboard';
}
