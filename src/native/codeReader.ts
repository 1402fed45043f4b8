/** A phone's reader is inside the app, and needs nothing done first. */
export async function prepareCodeReader(): Promise<void> {}
