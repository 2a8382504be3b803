// expo-file-system's uploads and downloads. They reach the fake backend.
import { Platform } from "react-native";
import { backend } from "../backend";
import { caches, readBytes, writeBytes } from "./disk";
import { hasNetwork } from "./network";

export const FileSystemSessionType = { BACKGROUND: 0, FOREGROUND: 1 };
export const FileSystemUploadType = { BINARY_CONTENT: 0, MULTIPART: 1 };

const capitalised = (name) => name.replace(/\b\w/g, (c) => c.toUpperCase());

async function exchange(url, { sessionType, headers }, request) {
  const inBackground = sessionType !== FileSystemSessionType.FOREGROUND;
  if (!hasNetwork()) {
    if (Platform.OS === "ios" && inBackground) await new Promise(() => {});
    throw new Error("The Internet connection appears to be offline.");
  }
  const path = url.replace("https://crm.invalid", "");
  const reply = await backend.transport({ ...request, path, headers });
  const names = Object.entries(reply.headers).map(([name, value]) => [
    capitalised(name),
    value,
  ]);
  return { ...reply, headers: Object.fromEntries(names) };
}

// A cancelled task resolves to null.
function task(method, work) {
  let cancel;
  const cancelled = new Promise((resolve) => (cancel = resolve));
  return {
    [method]: () => Promise.race([work(), cancelled]),
    cancelAsync: async () => cancel(null),
  };
}

export const createUploadTask = (url, uri, options, onProgress) =>
  task("uploadAsync", async () => {
    const bytes = readBytes(uri);
    const { uploadType, fieldName, parameters: form } = options;
    if (uploadType !== FileSystemUploadType.MULTIPART || fieldName !== "file")
      throw new Error("The server would find no file in this request");
    if (Object.values(form).some((value) => typeof value !== "string"))
      throw new Error("Cannot cast a parameter to String");
    if (Platform.OS === "ios")
      writeBytes(`${caches()}uploads/${uri.split("/").pop()}`, bytes);

    onProgress({
      totalBytesSent: bytes.length / 2,
      totalBytesExpectedToSend: bytes.length,
    });
    const reply = await exchange(url, options, { method: "POST", form, bytes });
    return { ...reply, body: JSON.stringify(reply.body) };
  });

export const createDownloadResumable = (url, uri, options) =>
  task("downloadAsync", async () => {
    const { body, ...reply } = await exchange(url, options, { method: "GET" });
    writeBytes(uri, reply.status === 200 ? body : JSON.stringify(body));
    return { ...reply, uri };
  });
