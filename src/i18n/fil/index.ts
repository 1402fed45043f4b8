import { common, commonRefusals } from './common';
import { people, peopleRefusals } from './people';

export const fil = {
  common,
  people,
  refusals: {
    ...commonRefusals,
    ...peopleRefusals,
  },
};
