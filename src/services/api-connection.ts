import type { CreateAxiosDefaults } from 'axios'

/** The API's address, and the transport where it is not axios's default. */
export type ApiConnection = Pick<CreateAxiosDefaults, 'baseURL' | 'adapter'>
