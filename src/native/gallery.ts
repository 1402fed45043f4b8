/** Undefined when the user cancels. The system's picker needs no permission, and asking for one would fail. */
export async function pickPhoto(): Promise<string | undefined> {
  const { launchImageLibraryAsync } = await import('expo-image-picker');
  return (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0]?.uri;
}

/** The photo that was picked while Android had closed the app to free memory. */
export async function photoPickedEarlier(): Promise<string | undefined> {
  const { getPendingResultAsync } = await import('expo-image-picker');
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? result.assets?.[0]?.uri : undefined;
}
