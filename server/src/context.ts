import type {Pool} from 'pg';
import type {Config} from './config';
import type {LogStream} from './http/logging';
import type {RegistryProvider} from './vehicle/registryProvider';

/** Everything that the routes depend on. The entry point injects it. */
export interface ServerContext {
  config: Config;
  logStream: LogStream;
  pool: Pool;
  /** In order of precedence. Empty if no provider is configured. */
  registryProviders: RegistryProvider[];
}
