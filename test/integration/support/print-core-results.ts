import { stringifyCoreResults } from "./core-results";

console.log(stringifyCoreResults());
