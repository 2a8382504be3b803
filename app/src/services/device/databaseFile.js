import { deleteDatabaseAsync, openDatabaseAsync } from "expo-sqlite";

export const openDatabaseFile = (name) => openDatabaseAsync(`${name}.db`);

export const deleteDatabaseFile = (name) => deleteDatabaseAsync(`${name}.db`);
