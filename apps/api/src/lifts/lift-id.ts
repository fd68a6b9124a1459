import { liftIdSchema } from '@chalkline/shared';
import { Param } from '@nestjs/common';

import { noSuchLift } from './lifts.repository';

/** The route's `:id`. One that is no UUID names no lift, so it is a 404 like any other. */
export function LiftId(): ParameterDecorator {
  return Param('id', {
    transform(id: string): string {
      if (!liftIdSchema.safeParse(id).success) throw noSuchLift();
      return id;
    },
  });
}
