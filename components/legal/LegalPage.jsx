import StackScreen from '@/components/layout/StackScreen';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';

/** Shows one document of constants/legal.js. */
export default function LegalPage({ document }) {
	return (
		<StackScreen title={document.title}>
			{document.sections.map(({ heading, body }) => (
				<Card key={heading} className="gap-1">
					<Text role="heading" weight="semibold">
						{heading}
					</Text>
					<Text tone="muted">{body}</Text>
				</Card>
			))}
		</StackScreen>
	);
}
