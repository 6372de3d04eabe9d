// The packages that victory-native wraps draw plain SVG in a browser, at a fraction of its size.
export { VictoryArea } from 'victory-area';
export { VictoryAxis } from 'victory-axis';
export { VictoryBar } from 'victory-bar';
export { VictoryChart } from 'victory-chart';
export { VictoryLine } from 'victory-line';
