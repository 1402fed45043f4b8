import { readCount } from '../../domain/quantity';
import type { Containers, ContainerType } from '../../domain/records';

/** Counts while they are being typed. */
export type TypedContainers = Record<ContainerType, string>;

export function typedContainers({ gallon, slim }: Containers): TypedContainers {
  return { gallon: String(gallon), slim: String(slim) };
}

export function readContainers(typed: TypedContainers): Containers | undefined {
  const [gallon, slim] = [readCount(typed.gallon), readCount(typed.slim)];
  return gallon === undefined || slim === undefined ? undefined : { gallon, slim };
}
