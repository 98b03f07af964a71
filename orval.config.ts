import { defineConfig } from 'orval';

export default defineConfig({
  twirl: {
    input: 'server/openapi.yaml',
    output: {
      target: 'src/api/generated/api.ts',
      mode: 'tags',
      clean: true,
      client: 'axios-functions',
      prettier: true,
      override: {
        header: () => ['Generated from server/openapi.yaml by `npm run generate:api`. Do not edit.'],
        mutator: { path: 'src/api/client.ts', name: 'sendRequest' },
      },
    },
  },
});
