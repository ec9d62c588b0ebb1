const openApiDocument = require('./server/openapi.json');

const listOperations = document =>
  Object.values(document.paths).flatMap(Object.values);

const transformDocument = document => {
  // The HTTP client adds the clinic and membership headers to every request.
  for (const operation of listOperations(document)) {
    operation.parameters = operation.parameters?.filter(
      parameter => parameter.in !== 'header',
    );
  }
  // FastAPI marks a file with contentMediaType, and orval looks for format.
  for (const schema of Object.values(document.components.schemas)) {
    for (const property of Object.values(schema.properties ?? {})) {
      if (property.contentMediaType) {
        property.format = 'binary';
      }
    }
  }
  return document;
};

const pagedOperations = listOperations(openApiDocument)
  .filter(({parameters}) => parameters?.some(({name}) => name === 'cursor'))
  .map(({operationId}) => [
    operationId,
    {
      query: {
        useQuery: true,
        useInfinite: true,
        useInfiniteQueryParam: 'cursor',
      },
    },
  ]);

module.exports = {
  prontia: {
    input: {
      target: 'server/openapi.json',
      override: {transformer: transformDocument},
    },
    output: {
      target: 'src/api/generated/api.ts',
      mode: 'tags',
      clean: true,
      client: 'react-query',
      httpClient: 'axios',
      override: {
        mutator: {path: 'src/api/sendRequest.ts', name: 'sendRequest'},
        operations: Object.fromEntries(pagedOperations),
      },
    },
  },
};
