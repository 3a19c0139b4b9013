import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore';
import { getFunctions, type Functions } from 'firebase/functions';

import { FUNCTIONS_REGION } from '@shared/callables';

import { createSessionStorage } from './sessionStorage';
import type { SecureStore } from '../secureStore/secureStore';

export interface FirebaseProject {
  apiKey: string;
  projectId: string;
}

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
}

export function createSecurePersistence(secureStore: SecureStore): Persistence {
  return getReactNativePersistence(createSessionStorage(secureStore));
}

/** `appName` must be unique within the process, and is part of the session's storage key. */
export function createFirebaseClient(
  project: FirebaseProject,
  persistence: Persistence,
  appName = project.projectId,
): FirebaseClient {
  const app = initializeApp(project, appName);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
