import { describeScenario } from './describeScenario.js';
import { OPERATIONS } from './workloads.js';

const KILL_COUNT = 50;

describeScenario(`a server that was killed ${KILL_COUNT} times`, {
  startServer: (deployment) => deployment.startServer(),

  async injectFailures(deployment) {
    for (let index = 0; index < KILL_COUNT; index += 1) {
      await deployment.client.waitForRequestInProgress(OPERATIONS[index % OPERATIONS.length]);
      await deployment.killServer();
      await deployment.startServer();
    }
  },
});
