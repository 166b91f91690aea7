import { decodeCp437 } from '../../../src/services/retro/cp437';

const SUCCESS = { statusCode: 200, json: { errors: [] } };
const MISSING_FILE = createFailure(404, 'Cannot open file');

const PARAMETERS_BY_COMMAND = {
  modplay: ['file'],
  sidplay: ['file', 'songnr'],
  run_prg: ['file'],
  run_crt: ['file'],
  reset: [],
  mount: ['image', 'type', 'mode'],
  on: [],
  remove: [],
};

function createFailure(statusCode, text) {
  return { statusCode, json: { errors: [text] } };
}

/** Decodes as the firmware does: `+` is a space, and each `%XX` is one byte. */
function parseQuery(query) {
  const pairs = query ? query.split('&').map((pair) => pair.split('=')) : [];
  const decodeValue = (value) =>
    decodeCp437(Buffer.from(unescape(value.replaceAll('+', ' ')), 'latin1'));
  return Object.fromEntries(pairs.map(([name, value = '']) => [name, decodeValue(value)]));
}

function listDrives(computer) {
  const drives = Object.entries(computer.drives).map(([letter, { isOn, imagePath }]) => {
    // Drive A reports its image like a mount from the menu, drive B like a REST mount.
    const nameOffset = letter === 'A' ? (imagePath ?? '').lastIndexOf('/') + 1 : 0;
    const report = {
      enabled: isOn,
      type: '1541',
      image_file: imagePath?.slice(nameOffset) ?? '',
      image_path: imagePath?.slice(0, nameOffset) ?? '',
    };
    return { [letter.toLowerCase()]: report };
  });
  const otherDrive = { 'IEC Drive': { bus_id: 11, enabled: false } };
  return { statusCode: 200, json: { drives: [...drives, otherDrive], errors: [] } };
}

function startRunner(computer, command, file) {
  if (typeof file === 'string' && !computer.readFile(file)) return MISSING_FILE;
  if (command.startsWith('run_')) computer.resetMachine();
  computer.runningFile = file;
  return SUCCESS;
}

function runDriveCommand(computer, drive, command, { image }) {
  if (command === 'mount' && !computer.readFile(image)) return MISSING_FILE;
  if (command === 'on') drive.isOn = true;
  else drive.imagePath = image ?? null;
  return SUCCESS;
}

/** Returns the firmware's `statusCode` and, for a known route, its `json`. */
export function handleRestRequest(computer, { method, url, headers }, body) {
  if (!['', headers['x-password']].includes(computer.password)) {
    return createFailure(403, 'Forbidden.');
  }
  if (method === 'GET' && url === '/v1/drives') return listDrives(computer);

  const [, route, letter, command, query] = /^\/v1\/(\w+)\/?([ab])?:(\w+)\??(.*)$/.exec(url) ?? [];
  if (method === 'GET' || !(command in PARAMETERS_BY_COMMAND)) return { statusCode: 404 };
  const parameters = parseQuery(query);
  const unknownName = Object.keys(parameters).find(
    (name) => !PARAMETERS_BY_COMMAND[command].includes(name),
  );
  if (unknownName) {
    return createFailure(400, `Function ${command} does not have parameter ${unknownName}`);
  }
  if (computer.isRefusing) return createFailure(423, 'Could not obtain lock of subsystem');

  if (route === 'runners') {
    return startRunner(computer, command, method === 'POST' ? body : parameters.file);
  }
  if (route === 'drives') {
    return runDriveCommand(computer, computer.drives[letter.toUpperCase()], command, parameters);
  }
  computer.resetMachine();
  return SUCCESS;
}
