// Import this first. It gives each test a freshly installed device, with real files and real SQLite.
import { afterAll, afterEach, beforeEach, jest } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { rmSync } from 'node:fs';

import { deviceRoot, wipeDevice } from './doubles/fileSystem';
import { closeDatabases } from './doubles/sqlite';

jest.mock('expo-file-system', () => require('./doubles/fileSystem'));
jest.mock('expo-sqlite', () => require('./doubles/sqlite'));
jest.mock('expo-crypto', () => require('./doubles/crypto'));

beforeEach(async () => {
  wipeDevice();
  await AsyncStorage.clear();
});
afterEach(closeDatabases);
afterAll(() => rmSync(deviceRoot, { recursive: true }));
