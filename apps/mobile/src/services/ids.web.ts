// Unlike `crypto.randomUUID`, this works in a page served over plain HTTP.
export { v4 as newId } from 'uuid';
