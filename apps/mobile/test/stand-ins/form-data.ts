import { Blob } from 'node:buffer';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

/** Like React Native's FormData, this takes `{ uri, name, type }` and sends the file at `uri`. */
export class PhoneFormData extends FormData {
  append(field, part, ...fileName) {
    if (part.uri === undefined) return super.append(field, part, ...fileName);
    const file = new Blob([readFileSync(fileURLToPath(part.uri))], { type: part.type });
    super.append(field, file, part.name);
  }
}
