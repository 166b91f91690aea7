import { buf as computeChecksum } from 'crc-32';
import fastCheck from 'fast-check';

import { createFakeServices } from '../../dev/createFakeServices';
import { FAULT_TIMINGS, injectFaults, listFaults } from './injectFaults';
import { buildRevisionBytes, flushTasks, startLibrary } from './startLibrary';

jest.useFakeTimers();

const OLD_CONTENTS = [buildRevisionBytes(2)];

const OPERATIONS = {
  save: { run: (app) => app.saveRevision(3), newContents: [buildRevisionBytes(3)] },
  rename: {
    run: (app, entry) => app.actions.renameModule(entry.id, 'Renamed'),
    newContents: [buildRevisionBytes(2, 'Renamed')],
  },
  move: {
    run: ({ actions }, entry) =>
      (entry.cloudStatus ? actions.moveToDevice : actions.moveToCloud)(entry),
    newContents: OLD_CONTENTS,
  },
  import: {
    run({ services: { fileExchange }, actions }) {
      fileExchange.filesToPick = [fileExchange.createExternalFile('a.mod', buildRevisionBytes(9))];
      return actions.importPickedFiles();
    },
    newContents: [...OLD_CONTENTS, buildRevisionBytes(9)],
  },
  restore: {
    run: (app, entry) => app.actions.restoreBackup(entry.id, 0),
    newContents: [buildRevisionBytes(1)],
  },
  delete: { run: (app, entry) => app.actions.deleteModule(entry), newContents: [] },
};

function getChecksums(contents) {
  return contents.map((bytes) => computeChecksum(bytes)).sort();
}

/** Starts with one module at revision 2, whose original backup is revision 1. */
async function startWithModule(location) {
  const services = createFakeServices();
  const injector = injectFaults(services);
  const app = await startLibrary(injector.services);
  await app.actions.pickCloudDirectory();
  const entry = await app.importRevision(1);
  await app.actions.openModule(entry.id);
  await app.saveRevision(2);
  if (location === 'cloud') await app.actions.moveToCloud(entry);
  return { services, injector, app };
}

async function readContentsAfterRestart(services) {
  const { getEntries, repository } = await startLibrary(services);
  return Promise.all(getEntries().map(({ id }) => repository.readModule(id)));
}

async function runWithFault(operationName, location, fault) {
  const { services, injector, app } = await startWithModule(location);
  if (operationName !== 'save') app.document.getState().closeDocument();
  injector.scheduleFault(fault);
  await OPERATIONS[operationName].run(app, app.getEntries()[0]);
  await flushTasks();
  const checksums = getChecksums(await readContentsAfterRestart(services));
  return { checksums, methodNames: injector.calledMethodNames };
}

describe.each(['device', 'cloud'])('with a %s module', (location) => {
  test.each(Object.keys(OPERATIONS))(
    'a failure or kill at any storage call of %s leaves the old or the new version',
    async (operationName) => {
      const newChecksums = getChecksums(OPERATIONS[operationName].newContents);
      const cleanRun = await runWithFault(operationName, location, null);
      expect(cleanRun.checksums).toEqual(newChecksums);

      for (const fault of cleanRun.methodNames.flatMap(listFaults)) {
        const { checksums } = await runWithFault(operationName, location, fault);
        expect([
          { fault, checksums: getChecksums(OLD_CONTENTS) },
          { fault, checksums: newChecksums },
        ]).toContainEqual({ fault, checksums });
      }
    },
  );

  test('consecutive faults never lose a save that was reported as saved', async () => {
    const faultArbitrary = fastCheck.record({
      callIndex: fastCheck.nat(location === 'cloud' ? 40 : 6),
      timing: fastCheck.constantFrom(...FAULT_TIMINGS),
    });
    const faultsArbitrary = fastCheck.array(faultArbitrary, { minLength: 2, maxLength: 5 });
    const property = fastCheck.asyncProperty(faultsArbitrary, async (faults) => {
      const { services, injector, app } = await startWithModule(location);
      let allowedContents = OLD_CONTENTS;
      for (const [index, fault] of faults.entries()) {
        injector.scheduleFault({ ...fault, isKill: index === faults.length - 1 });
        const isSaved = await app.saveRevision(3 + index);
        allowedContents = [...(isSaved ? [] : allowedContents), buildRevisionBytes(3 + index)];
      }
      const checksums = getChecksums(await readContentsAfterRestart(services));
      expect(checksums).toHaveLength(1);
      expect(getChecksums(allowedContents)).toContain(checksums[0]);
    });
    await fastCheck.assert(property, { seed: 1, numRuns: 40 });
  });
});
