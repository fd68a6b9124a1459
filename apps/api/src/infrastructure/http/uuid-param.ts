import { NotFoundException, Param, type HttpException } from '@nestjs/common';
import { z } from 'zod';

/** An id in a route. One that is no UUID names nothing, so it is a 404 like any unknown id. */
export function UuidParam(
  name: string,
  notFound: () => HttpException = () => new NotFoundException(),
): ParameterDecorator {
  return Param(name, {
    transform(id: string): string {
      if (!z.uuid().safeParse(id).success) throw notFound();
      return id;
    },
  });
}
