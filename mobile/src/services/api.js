import axios from "axios";

import { noteServerDate } from "./clock";
import { failure } from "./failure";
import { newId } from "./ids";
import { noteAnswer, noteSilence } from "./link-quality";
import { locatePhoto, photoPart } from "./photo-files";
import { serverAddress } from "./server-address";

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;
const REMEMBERED_READS = 30;
const GATEWAY_STATUSES = [502, 503, 504];

let session = { reads: new Map() };

/** Requests carry `token` from now on, and `onExpired` hears when the server no longer takes it. */
export function setApiSession(token, onExpired) {
  session = { token, onExpired, reads: new Map() };
}

export const serverUrl = (path) => serverAddress() + path;

const authorization = () => (session.token ? { Authorization: `Bearer ${session.token}` } : {});

/** The token goes only to our own server, never to another address found in data. */
export const imageSource = (url) =>
  url.startsWith("/") ? { uri: serverUrl(url), headers: authorization() } : { uri: locatePhoto(url) };

async function exchange(config) {
  const baseURL = serverAddress();
  const startedAt = performance.now();
  const response = await axios
    .request({ baseURL, timeout: TIMEOUT_MS, validateStatus: null, ...config })
    .catch(() => null);
  // A page where data was expected is a Wi-Fi log-in or a carrier's notice, not our server.
  const isIntercepted = response?.status < 400 && /html/.test(response.headers["content-type"]);
  const isFromGateway = GATEWAY_STATUSES.includes(response?.status) && !response.data?.error;
  if (!response || isIntercepted || isFromGateway) {
    noteSilence();
    throw failure("unreachable");
  }
  const tookMs = performance.now() - startedAt;
  noteServerDate(response.headers.date, tookMs);
  noteAnswer(config.onUploadProgress ? 0 : tookMs);
  return response;
}

function errorOf({ status, data }) {
  const fallback = status >= 500 || status === 408 ? "server_error" : "invalid_request";
  return failure(data?.error?.code ?? fallback, { status, details: data?.error });
}

function rememberRead(reads, address, { headers, data }) {
  reads.delete(address);
  if (headers.etag) reads.set(address, { etag: headers.etag, data });
  if (reads.size > REMEMBERED_READS) reads.delete(reads.keys().next().value);
}

// `clientRequestId: null` is for a write that is harmless twice and too frequent to be worth remembering.
function withRequestId({ clientRequestId, ...config }) {
  if (config.method === "get" || clientRequestId === null || config.url.startsWith("/auth/")) return config;
  const field = config.data instanceof FormData ? "params" : "data";
  return { ...config, [field]: { clientRequestId: clientRequestId ?? newId(), ...config[field] } };
}

async function request({ method = "get", ...config }) {
  const sentIn = session;
  const address = method === "get" && !config.responseType ? axios.getUri(config) : null;
  const known = sentIn.reads.get(address);
  const headers = { ...authorization(), ...(known && { "If-None-Match": known.etag }), ...config.headers };
  const response = await exchange(withRequestId({ ...config, method, headers }));
  // One user's answer must never land in the next user's session.
  if (session !== sentIn) throw failure("session_changed");
  if (response.status === 401 && !config.headers?.Authorization) sentIn.onExpired?.();
  if (response.status >= 400) throw errorOf(response);
  if (response.status === 304) return known.data;
  if (address) rememberRead(sentIn.reads, address, response);
  return response.data;
}

async function upload(photo, onProgress) {
  const sentIn = session;
  const data = new FormData();
  data.append("file", await photoPart(photo.uri), "photo.jpg");
  if (session !== sentIn) throw failure("session_changed");
  const { url } = await request({
    method: "post",
    url: "/uploads",
    clientRequestId: photo.id,
    data,
    headers: { "Content-Type": "multipart/form-data" },
    timeout: UPLOAD_TIMEOUT_MS,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress)
  });
  return url;
}

const write = (method) => (url, data) => request({ method, url, data });

export const api = {
  request,
  upload,
  get: (url, params) => request({ url, params }),
  post: write("post"),
  put: write("put"),
  patch: write("patch"),
  delete: write("delete")
};
