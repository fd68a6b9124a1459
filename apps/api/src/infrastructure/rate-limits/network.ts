import { createParamDecorator } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';

/** An IPv4 address, or the first half of an IPv6 one: a caller may choose the second half freely. */
export function networkOf(ip: string): string {
  if (!ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address.toByteArray().slice(0, 8).join('.');
}

/** Where a request came from. Forwarding headers count only as far as `TRUST_PROXY` says. */
export const CallerNetwork = createParamDecorator((_data: unknown, context) =>
  networkOf(context.switchToHttp().getRequest<Request>().ip ?? ''),
);
