import { defineConfig } from 'vite';

export default defineConfig({
  // Our own packages are TypeScript source, so they are bundled. Libraries load from node_modules.
  ssr: { noExternal: [/^@chalkline\//] },
  build: {
    ssr: true,
    target: 'node20',
    sourcemap: true,
    rolldownOptions: {
      input: ['src/main.ts', 'src/analyser-process.ts'],
      // One flat folder, so that a path relative to src/ holds in dist/ too.
      output: { chunkFileNames: '[name].js' },
    },
  },
});
