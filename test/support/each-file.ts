import { vi } from 'vitest';

// Test files share a worker, since loading the libraries takes seconds. The project's own modules
// are loaded afresh for each file, so that no state or clean-up hook passes between them.
vi.resetModules();
vi.unstubAllEnvs();
