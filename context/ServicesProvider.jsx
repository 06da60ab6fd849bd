import { createRequiredContext } from './createRequiredContext';

const [ServicesContext, useServices] = createRequiredContext('ServicesProvider');

/** Hands the entry point's services to the app; docs/architecture.md lists them. */
export function ServicesProvider({ services, children }) {
	return <ServicesContext value={services}>{children}</ServicesContext>;
}

export { useServices };
