import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';

import { closeTestDevices } from '../support/openDevices';
import { setUpTestServer } from '../support/signedInDevices';
import { createSimulation, findTokens } from './syncSimulation';
import { installFakeTimeouts } from './syncSupport';

const SEED = Number(process.env.SYNC_TEST_SEED ?? 1);
const RUN_COUNT = Number(process.env.SYNC_TEST_RUNS ?? 3);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 10_000;

const server = setUpTestServer();

beforeEach(installFakeTimeouts);

const anyDeviceIndex = fc.constantFrom(0, 1, 2);

function buildCommand(type, fields = {}) {
  return fc.record({
    type: fc.constant(type),
    deviceIndex: anyDeviceIndex,
    noteIndex: fc.nat(2),
    ...fields,
  });
}

function buildEdit(editNames, deviceIndex = anyDeviceIndex) {
  return buildCommand('editNote', { editName: fc.constantFrom(...editNames), deviceIndex });
}

/** Mixes `edit` and `otherCommands` with faulty syncs, restarts and clock skew. */
function buildCommandList(edit, otherCommands) {
  const requestFault = fc.record({
    loss: fc.constantFrom('none', 'none', 'request', 'response'),
    concurrentEdit: fc.option(edit, { freq: 2 }),
  });
  const offsetMs = fc.integer({ min: -40 * millisecondsInDay, max: 40 * millisecondsInDay });
  const command = fc.oneof(
    { weight: 6, arbitrary: edit },
    {
      weight: 7,
      arbitrary: buildCommand('sync', { requestFaults: fc.array(requestFault, { maxLength: 3 }) }),
    },
    { weight: 2, arbitrary: buildCommand('runAutomation') },
    buildCommand('restart'),
    buildCommand('closeEditor'),
    buildCommand('skewClock', { offsetMs }),
    ...otherCommands,
  );
  return fc.array(command, { maxLength: 50, size: 'max' });
}

function assertConvergence(commandList, assertNotes = () => undefined) {
  const property = fc.asyncProperty(commandList, async (commands) => {
    const runCommands = await createSimulation(server);
    const { notesByDevice, expectedTokens, reportedErrors } = await runCommands(commands);
    const [notes] = notesByDevice;

    expect(reportedErrors).toEqual([]);
    expect(notesByDevice).toEqual([notes, notes, notes]);
    expect(notes.flatMap(findTokens)).toEqual(expect.arrayContaining(expectedTokens));
    assertNotes(notes);
  });
  return fc.assert(property.afterEach(closeTestDevices), {
    seed: SEED,
    numRuns: RUN_COUNT,
    unbiased: true,
  });
}

test(
  'three devices converge and lose nothing that was typed or drawn',
  () => {
    const edit = buildEdit([
      'appendLine',
      'appendMeeting',
      'addDrawing',
      'editTitle',
      'editItem',
      'tickItem',
      'convert',
      'togglePin',
      'toggleTrash',
    ]);
    return assertConvergence(
      buildCommandList(edit, [buildCommand('typeInEditor'), buildCommand('deleteNote')]),
    );
  },
  TIMEOUT_MS,
);

test(
  'no note is duplicated while only one device types',
  () => {
    const typingDeviceIndex = fc.constant(0);
    const edit = fc.oneof(
      buildEdit(['editTitle', 'editItem'], typingDeviceIndex),
      buildEdit(['tickItem', 'togglePin', 'toggleTrash', 'addDrawing', 'addTag']),
    );
    const typing = buildCommand('typeInEditor', { deviceIndex: typingDeviceIndex });
    return assertConvergence(buildCommandList(edit, [typing]), (notes) =>
      expect(notes).toHaveLength(2),
    );
  },
  TIMEOUT_MS,
);
