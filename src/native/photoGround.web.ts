import type { onWhite as onPhone } from './photoGround';

/** A JPEG has no transparency, and the browser would store it as black. */
export const onWhite: typeof onPhone = (context, size) =>
  context.extent({ ...size, backgroundColor: 'white' });
