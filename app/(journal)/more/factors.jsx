import CatalogManager from '@/components/catalog/CatalogManager';

export default function FactorsScreen() {
	return <CatalogManager catalogName="factors" />;
}
