packages:
  - contract
  - engine
  - server
  - phone
nodeLinker: hoisted
saveExact: true
onlyBuiltDependencies:
  - esbuild
overrides:
  # Only kokoro-js's voice files are used, so its inference stack stays out.
  kokoro-js>@huggingface/transformers: '-'
