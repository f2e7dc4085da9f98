import {defineConfig} from 'orval';

export default defineConfig({
  runboard: {
    input: 'server/openapi.json',
    output: {
      target: 'src/shared/api/generated/api.ts',
      mode: 'tags',
      client: 'axios-functions',
      clean: true,
      indexFiles: false,
      override: {mutator: {path: 'src/shared/api/httpClient.ts', name: 'sendRequest'}},
    },
  },
});
