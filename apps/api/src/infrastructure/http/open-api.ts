import { refusalSchema } from '@chalkline/shared';
import { applyDecorators, HttpCode, type HttpStatus, type INestApplication } from '@nestjs/common';
import { ApiResponse, DocumentBuilder, SwaggerModule } from '@nestjs/swagger';
import type { z } from 'zod';

/** Sets a route's status, and describes its answer in the OpenAPI document. */
export function Answers(
  status: HttpStatus,
  description: string,
  schema?: z.ZodType,
): MethodDecorator {
  return applyDecorators(
    HttpCode(status),
    ApiResponse({ status, description, standardSchema: schema }),
    ApiResponse({ status: 'default', description: 'A refusal.', standardSchema: refusalSchema }),
  );
}

export function serveOpenApi(app: INestApplication): void {
  const heading = new DocumentBuilder()
    .setTitle('Chalkline')
    .addBearerAuth({ type: 'http', bearerFormat: 'opaque' })
    .addSecurityRequirements('bearer')
    .build();
  SwaggerModule.setup('openapi', app, () => SwaggerModule.createDocument(app, heading), {
    ui: false,
    raw: ['json'],
    jsonDocumentUrl: 'openapi.json',
  });
}
