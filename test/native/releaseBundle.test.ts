import { assertNoDevSources } from '../../scripts/assertNoDevSources';

test.each(['dev', 'test', 'bench'])('assertNoDevSources names a source in %s/', directory => {
  const sourcePaths = ['/app/index.js', `/app/${directory}/sample.ts`];

  expect(() => assertNoDevSources(sourcePaths, '/app')).toThrow('sample.ts');
});

test('assertNoDevSources ignores those names outside the top level of the project', () => {
  const sourcePaths = ['/home/dev/app/src/App.tsx', '/home/dev/app/node_modules/zod/test/a.js'];

  expect(() => assertNoDevSources(sourcePaths, '/home/dev/app')).not.toThrow();
});
