export type ProgressListener = (message: string) => void;

/** The log text with which `valhalla_build_tiles` starts each stage, in order. */
const BUILD_STAGES = [
  {logText: 'Parsing files for ways', label: 'Reading roads'},
  {logText: 'Parsing files for relations', label: 'Reading turn restrictions'},
  {logText: 'Parsing files for nodes', label: 'Reading coordinates'},
  {logText: 'Creating graph edges', label: 'Building the road graph'},
  {logText: 'Enhancing local graph', label: 'Estimating speeds'},
  {logText: 'HierarchyBuilder', label: 'Indexing main roads'},
  {logText: 'Adding complex turn restrictions', label: 'Adding turn restrictions and validating'},
];

/** Returns a reader of the builder's log lines that reports each stage once. */
export function createLogReader(onProgress: ProgressListener): (line: string) => void {
  let reportedIndex = -1;
  return line => {
    const stageIndex = BUILD_STAGES.findIndex(({logText}) => line.includes(logText));
    const stage = BUILD_STAGES[stageIndex];
    if (stage && stageIndex > reportedIndex) {
      reportedIndex = stageIndex;
      onProgress(`[${stageIndex + 1}/${BUILD_STAGES.length}] ${stage.label}`);
    }
  };
}
