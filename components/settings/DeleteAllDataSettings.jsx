import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { RowCard } from '@/components/ui/card';
import { PressableRow } from '@/components/ui/row';

import DeleteAllDataDialog from './DeleteAllDataDialog';

export default function DeleteAllDataSettings() {
	const [isDialogOpen, setIsDialogOpen] = useState(false);
	return (
		<>
			<RowCard>
				<PressableRow
					icon={Trash2}
					iconTone="destructive"
					title="Delete all data"
					titleTone="destructive"
					onPress={() => setIsDialogOpen(true)}
				/>
			</RowCard>
			{isDialogOpen && <DeleteAllDataDialog onClose={() => setIsDialogOpen(false)} />}
		</>
	);
}
