// This version of the package ships no types. Its API is that of the package that it re-exports.
declare module 'onnxruntime-node' {
	import * as runtime from 'onnxruntime-common';
	export default runtime;
}
