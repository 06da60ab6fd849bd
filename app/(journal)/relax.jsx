import RelaxPlayer from '@/components/relax/RelaxPlayer';
import RelaxResult from '@/components/relax/RelaxResult';
import RelaxSetup from '@/components/relax/RelaxSetup';
import { useRelaxSession } from '@/hooks/useRelaxSession';

export default function RelaxScreen() {
	const { state, startSession, pause, resume, end, reset } = useRelaxSession();

	if (state.status === 'idle') return <RelaxSetup onStart={startSession} />;
	if (state.status === 'ended') return <RelaxResult state={state} onRestart={reset} />;
	return <RelaxPlayer state={state} onPause={pause} onResume={resume} onEnd={end} />;
}
