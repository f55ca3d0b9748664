export { buildWebExport as default } from "./web-export";
