export { VictoryArea, VictoryAxis, VictoryBar, VictoryChart, VictoryLine } from 'victory-native';
