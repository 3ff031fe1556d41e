#!/usr/bin/env node
import {runCommandLine} from '../desktop/commandLine.js';

await runCommandLine(process.argv);
