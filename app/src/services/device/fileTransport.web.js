export { createBlobTransport as createFileTransport } from "../api/blobTransport";
