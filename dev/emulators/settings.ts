import { FUNCTIONS_REGION } from '@shared/callables';

export interface EmulatorSettings {
  /** The `demo-` prefix keeps the Firebase CLI away from every real project. */
  projectId: string;
  host: string;
  ports: Record<
    | 'auth'
    | 'firestore'
    | 'functions'
    | 'firestoreWebsocket'
    | 'hub'
    | 'logging'
    | 'eventarc'
    | 'tasks',
    number
  >;
  /** The fake Gemini server listens here, on loopback whatever `host` is. */
  geminiPort: number;
}

const LOOPBACK_HOST = '127.0.0.1';

function assignPorts(firstPort: number): EmulatorSettings['ports'] {
  return {
    auth: firstPort,
    firestore: firstPort + 1,
    functions: firstPort + 2,
    firestoreWebsocket: firstPort + 3,
    hub: firstPort + 4,
    logging: firstPort + 5,
    eventarc: firstPort + 6,
    tasks: firstPort + 7,
  };
}

/** The two suites share no port, project or file, so tests can run beside `npm run dev`. */
export const EMULATOR_SUITES = {
  dev: {
    projectId: 'demo-duskwell',
    // Expo inlines this variable, so one setting moves both the emulators and the app.
    host: process.env.EXPO_PUBLIC_EMULATOR_HOST || LOOPBACK_HOST,
    ports: assignPorts(9410),
    geminiPort: 9418,
  },
  test: {
    projectId: 'demo-duskwell-test',
    host: LOOPBACK_HOST,
    ports: assignPorts(9420),
    geminiPort: 9428,
  },
} satisfies Record<string, EmulatorSettings>;

/** The emulator's counterpart of `https://REGION-PROJECT.cloudfunctions.net`. */
export function getFunctionsUrl({ host, ports, projectId }: EmulatorSettings): string {
  return `http://${host}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}`;
}
