import { UuidParam } from '../infrastructure/http/uuid-param';
import { noSuchLift } from './lifts.repository';

/** The route's `:id`. */
export function LiftId(): ParameterDecorator {
  return UuidParam('id', noSuchLift);
}
