import CatalogManager from '@/components/catalog/CatalogManager';

export default function SymptomsScreen() {
	return <CatalogManager catalogName="symptoms" />;
}
