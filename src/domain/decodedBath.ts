import type { AgitationId, Bath, DrainType, FillType } from './bath';
import type { Dosing, DosingMode } from './dosing';

/** A phase code that this app does not know, kept as its raw value. */
export type UnknownCode = number;

/** A bath as read from a controller. Unlike a Bath, it may hold unknown codes and any number. */
export type DecodedBath = Omit<Bath, 'fillType' | 'agitationId' | 'drainType' | 'dosing'> & {
  fillType: FillType | UnknownCode;
  agitationId: AgitationId | UnknownCode;
  drainType: DrainType | UnknownCode;
  dosing: Omit<Dosing, 'mode'> & { mode: DosingMode | UnknownCode };
};

export type DecodedProgram = {
  name: string;
  baths: DecodedBath[];
  /** False if the record ends before its last bath does. */
  isComplete: boolean;
};
